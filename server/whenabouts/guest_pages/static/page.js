// Enhancements only: every page works without this script.

const RELOAD_DELAY_MS = 3000;

const { hourCycle, timeZone } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();

// The words stay English, like the rest of the page. The clock follows the browser.
function formatDate(date, options) {
  return date.toLocaleString('en-US', { hourCycle, ...options }).replace(/\s/g, ' ');
}

function formatRange(start, end) {
  const options = { hour: 'numeric', minute: '2-digit' };
  const [startText, endText] = [start, end].map((date) => formatDate(date, options));
  const [startClock, startPeriod] = startText.split(' ');
  return `${startPeriod === endText.split(' ')[1] ? startClock : startText} – ${endText}`;
}

function localizeTimes() {
  for (const element of document.querySelectorAll('[data-start]')) {
    const start = new Date(element.dataset.start);
    const labels = {
      weekday: formatDate(start, { weekday: 'short' }),
      day: formatDate(start, { day: 'numeric' }),
      shortDate: formatDate(start, { month: 'short', day: 'numeric' }),
      longDate: formatDate(start, { weekday: 'long', month: 'long', day: 'numeric' }),
      range: formatRange(start, new Date(element.dataset.end)),
    };
    for (const label of element.querySelectorAll('[data-label]')) {
      label.textContent = labels[label.dataset.label];
    }
  }
  for (const label of document.querySelectorAll('[data-time-zone]')) {
    label.textContent = `${timeZone.split('/').pop().replaceAll('_', ' ')} time`;
  }
  for (const input of document.getElementsByName('time_zone')) input.value = timeZone;
}

function updateSendButton() {
  const button = document.getElementById('send');
  if (!button) return;
  const count = document.querySelectorAll('[name=slot_ids]:checked').length;
  button.textContent = count ? `Send ${count} ${count === 1 ? 'time' : 'times'}` : 'Send times';
}

function scheduleReload() {
  const link = document.querySelector('[data-follows-automatically]');
  if (link) setTimeout(() => location.replace(link.href), RELOAD_DELAY_MS);
}

if (timeZone) localizeTimes();
updateSendButton();
scheduleReload();
addEventListener('change', updateSendButton);
addEventListener('pageshow', updateSendButton);
