{% extends "scheduled_request.html" %}
{% import "parts.html" as parts %}
{% import "forms.html" as forms with context %}

{% block state %}
<a class="button" href="{{ path }}/event.ics">{{ parts.icon("calendar") }}Add to calendar</a>
<div class="card">
  {% if view.location %}
  {{ parts.row("pin", "primary", view.location, view.note) }}
  {% elif view.note %}
  {{ parts.row("message", "primary", "Note", view.note) }}
  {% endif %}
  {{ parts.row("users", "success", view.attendees | length ~ " coming", view.attendees | map(attribute="name") | join(", ")) }}
</div>
{% if not view.is_viewer_member and not view.viewer_name %}
<form class="field" method="post" action="{{ path }}">
  {{ forms.name_field() }}
  {{ forms.time_zone_input() }}
  <button class="button primary" name="action" value="rename">Save my name</button>
</form>
{% endif %}
{% if not view.is_viewer_organizer %}
{{ forms.decline_form("I can’t make it any more", "Drop out") }}
{% endif %}
{% endblock %}
