{% extends "scheduled_request.html" %}
{% import "parts.html" as parts %}
{% import "forms.html" as forms with context %}

{% block state %}
<div class="card">
  {{ parts.row("x", "neutral", "We have you down as not coming", "If you can make it after all, join to get the details.") }}
</div>
{% if not view.is_viewer_organizer %}
{{ forms.join_form("I can make it") }}
{% endif %}
{% endblock %}
