{% extends "request.html" %}
{% import "parts.html" as parts %}

{% block hero %}
<section class="hero centered" {{ parts.time_attributes(view.scheduled_time) }}>
  <span class="circle badge{{ ' is-attending' if state == "attending" }}">{{ parts.icon("check" if state == "attending" else "calendar") }}</span>
  <p class="label">{% block label %}It’s on{% endblock %}</p>
  {{ parts.request_title(view) }}
  <p class="when">{{ parts.time_label(view.scheduled_time, "longDate") }} {{ parts.time_label(view.scheduled_time, "range") }}</p>
  {{ parts.time_zone(view) }}
  {{ parts.avatar_stack(view.attendees) }}
  <p>Planned by {{ "you" if view.is_viewer_organizer else view.organizer.name }}</p>
</section>
{% endblock %}
