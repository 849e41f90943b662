{% extends "plan.html" %}
{% import "parts.html" as parts %}

{% block hero %}
<section class="hero centered" {{ parts.time_attributes(plan.scheduled_time) }}>
  <span class="circle badge{{ ' is-attending' if state == "attending" }}">{{ parts.icon("check" if state == "attending" else "calendar") }}</span>
  <p class="label">{% block label %}It’s on{% endblock %}</p>
  {{ parts.plan_title(plan) }}
  <p class="when">{{ parts.time_label(plan.scheduled_time, "longDate") }} {{ parts.time_label(plan.scheduled_time, "range") }}</p>
  {{ parts.time_zone(plan) }}
  {{ parts.avatar_stack(plan.attendees) }}
  <p>Planned by {{ "you" if plan.is_viewer_organizer else plan.organizer.name }}</p>
</section>
{% endblock %}
