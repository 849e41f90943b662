{% extends "scheduled_request.html" %}
{% import "parts.html" as parts %}

{% block label %}Took place{% endblock %}

{% block state %}
<div class="card">
  {% if view.location %}
  {{ parts.row("pin", "primary", view.location) }}
  {% endif %}
  {{ parts.row("users", "success", "Who was in", view.attendees | map(attribute="name") | join(", ")) }}
</div>
{% endblock %}
