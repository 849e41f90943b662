{% extends "scheduled_plan.html" %}
{% import "parts.html" as parts %}
{% import "forms.html" as forms with context %}

{% block state %}
<a class="button" href="{{ path }}/event.ics">{{ parts.icon("calendar") }}Add to calendar</a>
<div class="card">
  {% if plan.location %}
  {{ parts.row("pin", "primary", plan.location, plan.note) }}
  {% elif plan.note %}
  {{ parts.row("message", "primary", "Note", plan.note) }}
  {% endif %}
  {{ parts.row("users", "success", plan.attendees | length ~ " coming", plan.attendees | map(attribute="name") | join(", ")) }}
</div>
{% if not plan.is_viewer_member and not plan.viewer_name %}
<form class="field" method="post" action="{{ path }}">
  {{ forms.name_field() }}
  {{ forms.time_zone_input() }}
  <button class="button primary" name="action" value="rename">Save my name</button>
</form>
{% endif %}
{% if not plan.is_viewer_organizer %}
{{ forms.decline_form("I can’t make it any more", "Drop out") }}
{% endif %}
{% endblock %}
