const POLL_INTERVAL_MS = 700;
const CHANNEL_NAMES = {
  sms: "SMS",
  slack: "Slack",
  discord: "Discord",
  mail: "Email",
};
const LINK_PATTERN = /(https?:\/\/\S*[^\s.,!?)])/;

const threadList = document.querySelector("#threads");
const chatList = document.querySelector("#chats");
const chatsByKey = new Map();
const lastReadIdsByKey = new Map();
let renderedThreadState = "";

const getKey = (thread) => `${thread.channel}:${thread.handle}`;
const formatHandle = (handle) =>
  handle.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, "($1) $2-$3");

async function fetchJson(path, options) {
  const response = await fetch(`/dev/console/${path}`, options);
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return body;
}

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function cloneTemplate(id) {
  return document.getElementById(id).content.firstElementChild.cloneNode(true);
}

function renderIdentity(element, thread, detail) {
  const name = thread.name ?? formatHandle(thread.handle);
  const avatar = element.querySelector(".avatar");
  avatar.className = `avatar ${thread.channel}`;
  avatar.textContent = /^\p{L}/u.test(name) ? name[0].toUpperCase() : "#";
  element.querySelector(".thread-name").textContent = name;
  element.querySelector(".badge").className = `badge ${thread.channel}`;
  element.querySelector(".badge").textContent = CHANNEL_NAMES[thread.channel];
  element.querySelector(".thread-detail").textContent = detail;
}

function describeThread(thread) {
  if (thread.channel === "mail") return "Mailbox";
  const role = thread.hasAccount ? "Has an account" : "Guest";
  return thread.name && thread.channel === "sms"
    ? `${formatHandle(thread.handle)} · ${role}`
    : role;
}

function renderMessage(message) {
  // Splitting on a pattern with one group puts the links at the odd indexes.
  const parts = message.text
    .split(LINK_PATTERN)
    .map((part, index) =>
      index % 2
        ? createElement("a", { href: part, target: "_blank" }, part)
        : part,
    );
  const subject = message.subject
    ? [createElement("strong", {}, `${message.subject}\n`)]
    : [];
  const time = new Date(message.sentAt).toLocaleTimeString([], {
    timeStyle: "short",
  });
  return createElement(
    "div",
    { className: `message ${message.direction}` },
    createElement("p", {}, ...subject, ...parts),
    createElement("time", { dateTime: message.sentAt }, time),
  );
}

function renderThreads(threads) {
  const state = JSON.stringify([
    threads,
    [...chatsByKey.keys()],
    [...lastReadIdsByKey],
  ]);
  if (state === renderedThreadState) return;
  renderedThreadState = state;
  threadList.replaceChildren(
    ...threads.map((thread) => {
      const key = getKey(thread);
      const row = cloneTemplate("thread-template");
      renderIdentity(
        row,
        thread,
        thread.lastMessage?.text ?? describeThread(thread),
      );
      row.ariaPressed = chatsByKey.has(key);
      row.querySelector(".unread").hidden =
        thread.lastMessage?.id === lastReadIdsByKey.get(key);
      row.addEventListener("click", () => openChat(thread));
      return row;
    }),
  );
}

function scrollToEnd(element) {
  element.scrollTop = element.scrollHeight;
}

function showChatError(element, error) {
  const paragraph = element.querySelector(".error");
  paragraph.textContent = error?.message ?? "";
  paragraph.hidden = !error;
}

async function refreshChat({ thread, element }) {
  const query = new URLSearchParams({
    channel: thread.channel,
    handle: thread.handle,
  });
  const messages = await fetchJson(`messages?${query}`);
  const log = element.querySelector(".messages");
  const newMessages = messages.slice(log.childElementCount);
  if (newMessages.length === 0) return;
  log.append(...newMessages.map(renderMessage));
  scrollToEnd(log);
  lastReadIdsByKey.set(getKey(thread), messages.at(-1).id);
}

async function refreshConsole() {
  const connectionError = document.querySelector("#connection-error");
  try {
    const threads = await fetchJson("threads");
    await Promise.all([...chatsByKey.values()].map(refreshChat));
    for (const thread of threads) {
      const chat = chatsByKey.get(getKey(thread));
      if (chat) renderIdentity(chat.element, thread, describeThread(thread));
    }
    renderThreads(threads);
    connectionError.hidden = true;
  } catch {
    connectionError.hidden = false;
  }
}

async function sendText({ channel, handle }, element) {
  const input = element.querySelector("input");
  try {
    await fetchJson("messages", {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ channel, handle, text: input.value }),
    });
    input.value = "";
    showChatError(element, null);
  } catch (error) {
    showChatError(element, error);
  }
  await refreshConsole();
}

function createChat(thread) {
  const element = cloneTemplate("chat-template");
  renderIdentity(element, thread, describeThread(thread));
  element.ariaLabel = `${CHANNEL_NAMES[thread.channel]} ${thread.name ?? thread.handle}`;
  element.querySelector(".close").addEventListener("click", () => {
    chatsByKey.delete(getKey(thread));
    element.remove();
    refreshConsole();
  });
  const form = element.querySelector("form");
  form.hidden = thread.channel === "mail";
  form.addEventListener("submit", (event) => {
    event.preventDefault();
    sendText(thread, element);
  });
  // Opening another thread narrows this one, which would push its last message out of view.
  const log = element.querySelector(".messages");
  new ResizeObserver(() => scrollToEnd(log)).observe(log);
  chatList.append(element);
  return { thread, element };
}

function openChat(thread) {
  const key = getKey(thread);
  if (!chatsByKey.has(key)) chatsByKey.set(key, createChat(thread));
  const { element } = chatsByKey.get(key);
  element.scrollIntoView({ block: "nearest", inline: "nearest" });
  element.querySelector("input").focus({ preventScroll: true });
  refreshConsole();
}

async function openPhoneNumber(event) {
  event.preventDefault();
  const input = event.target.elements.handle;
  try {
    openChat(
      await fetchJson(
        `sms-thread?${new URLSearchParams({ handle: input.value })}`,
      ),
    );
    input.value = "";
  } catch (error) {
    input.setCustomValidity(error.message);
    input.reportValidity();
    input.addEventListener("input", () => input.setCustomValidity(""), {
      once: true,
    });
  }
}

async function pollForever() {
  await refreshConsole();
  setTimeout(pollForever, POLL_INTERVAL_MS);
}

document
  .querySelector("#new-thread")
  .addEventListener("submit", openPhoneNumber);
pollForever();
