<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Message console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/console/static/console.css" />
    <script type="module" src="/dev/console/static/console.js"></script>
  </head>
  <body class="console">
    <nav aria-label="Threads">
      <header>
        <p class="label">Whenabouts</p>
        <h1>Message console</h1>
        <p class="muted">Play anyone. Nothing is really sent.</p>
        <p id="connection-error" class="error" role="alert" hidden>
          The server isn’t answering. Trying again…
        </p>
      </header>
      <form id="new-thread">
        <input
          name="handle"
          type="tel"
          aria-label="Phone number"
          placeholder="Text from any number"
          required
        />
        <button class="secondary">Open</button>
      </form>
      <div id="threads" class="card"></div>
    </nav>

    <main>
      <div id="chats"></div>
      <section id="introduction" class="card">
        <h2>Plan something by text</h2>
        <ol>
          <li>Open the thread of Noor Haddad, who has an account.</li>
          <li>Send <code>dinner with 646-555-0170 next week 2h</code></li>
          <li>
            Open the guest’s new thread beside it and reply <code>1 3</code>
          </li>
          <li>Back as Noor, send <code>PICK 1</code></li>
        </ol>
        <p class="muted">
          Sign-in codes arrive here too. To see a message fail, invite the
          landline
          <code>212-555-0199</code>, or Quinn on Discord.
        </p>
      </section>
    </main>

    <template id="thread-template">
      <button class="thread">
        <span class="avatar" aria-hidden="true"></span>
        <span class="thread-text">
          <span class="thread-heading">
            <span class="thread-name"></span>
            <span class="badge"></span>
          </span>
          <span class="thread-detail"></span>
        </span>
        <span class="unread" role="img" aria-label="New message" hidden></span>
      </button>
    </template>

    <template id="chat-template">
      <section class="chat card">
        <header>
          <span class="avatar" aria-hidden="true"></span>
          <span class="thread-text">
            <h2 class="thread-name"></h2>
            <span class="thread-heading">
              <span class="badge"></span>
              <span class="thread-detail"></span>
            </span>
          </span>
          <button class="close" aria-label="Close thread">×</button>
        </header>
        <div class="messages" role="log"></div>
        <p class="error" role="alert" hidden></p>
        <form>
          <input
            name="text"
            aria-label="Message"
            placeholder="Message Whenabouts"
            autocomplete="off"
            required
          />
          <button class="primary">Send</button>
        </form>
      </section>
    </template>
  </body>
</html>
