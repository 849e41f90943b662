{% extends "scheduled_plan.html" %}
{% import "parts.html" as parts %}

{% block label %}Took place{% endblock %}

{% block state %}
<div class="card">
  {% if plan.location %}
  {{ parts.row("pin", "primary", plan.location) }}
  {% endif %}
  {{ parts.row("users", "success", "Who was in", plan.attendees | map(attribute="name") | join(", ")) }}
</div>
{% endblock %}
