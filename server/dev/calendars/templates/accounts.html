{% extends "page.html" %}
{% block title %}Calendar accounts{% endblock %}
{% block content %}
<main class="page">
  <p class="label">Stand-in for Google and Outlook</p>
  <h1>Calendar accounts</h1>
  <p class="muted">Revoke access here, then sync in the app to see “Reconnect needed”.</p>

  <h2 class="label">Access given to Whenabouts</h2>
  <ul class="card">
    {% for grant in grants %}
    <li class="thread">
      <span class="thread-text">
        <span class="thread-name">{{ grant.connection.account_label }}</span>
        <span class="thread-detail">
          {{ grant.connection.provider | title }} · {{ grant.user_name or "New user" }}
        </span>
      </span>
      {% if grant.is_revoked %}
      <span class="badge error">Revoked</span>
      {% else %}
      <form method="post" action="/dev/calendars/{{ grant.connection.id }}/revoke">
        <button class="secondary" aria-label="Revoke {{ grant.connection.account_label }}">
          Revoke
        </button>
      </form>
      {% endif %}
    </li>
    {% else %}
    <li class="thread muted">Nothing yet. In the app, open Settings, then Calendars.</li>
    {% endfor %}
  </ul>

  {% for account in accounts %}
  <h2 class="label">{{ account.provider }} · {{ account.address }}</h2>
  <ul class="card">
    {% for calendar in account.calendars %}
    <li class="thread">
      <span class="thread-text">
        <span class="thread-name">{{ calendar.name }}</span>
        <span class="thread-detail">
          {% for item in calendar.appointments %}
          {{ weekdays[item.weekday] }}&nbsp;{{ item.start.strftime("%H:%M") }}–{{ item.end.strftime("%H:%M") }}{{ "," if not loop.last }}
          {% endfor %}
        </span>
      </span>
    </li>
    {% endfor %}
  </ul>
  {% endfor %}
</main>
{% endblock %}
