{% extends "page.html" %}
{% block title %}Connect {{ provider | title }}{% endblock %}
{% block content %}
<form class="page" action="{{ callback_path }}">
  <input type="hidden" name="state" value="{{ state }}" />
  <p class="label">Stand-in for {{ provider | title }}</p>
  <h1>Connect a calendar</h1>
  <p class="muted">Whenabouts never sees event titles, places or guests.</p>

  <h2 class="label">Whenabouts can see</h2>
  <ul class="card">
    {% for permission in ["The names of your calendars", "When you’re busy"] %}
    <li class="thread">
      <span class="avatar allowed">
        <svg viewBox="0 0 24 24" aria-hidden="true"><path d="m5 12.5 4.5 4.5L19 7.5" /></svg>
      </span>
      {{ permission }}
    </li>
    {% endfor %}
  </ul>

  <h2 class="label">Choose an account</h2>
  <div class="card">
    {% for account in accounts %}
    <button
      class="thread"
      name="code"
      value="{{ account.address }}"
      aria-label="Continue as {{ account.address }}"
    >
      <span class="avatar {{ provider }}">{{ account.name[0] }}</span>
      <span class="thread-text">
        <span class="thread-name">{{ account.name }}</span>
        <span class="thread-detail">{{ account.address }}</span>
      </span>
      <span class="avatar muted">
        <svg viewBox="0 0 24 24" aria-hidden="true"><path d="m9 6 6 6-6 6" /></svg>
      </span>
    </button>
    {% endfor %}
  </div>
  <button class="secondary" name="error" value="access_denied">Cancel</button>
</form>
{% endblock %}
