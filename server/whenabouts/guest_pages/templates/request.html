{% extends "base.html" %}
{% import "parts.html" as parts %}

{% block title %}{{ view.title }} with {{ view.organizer.name }}{% endblock %}
{% block description %}Reply and see the plan. No account or app needed.{% endblock %}

{% block content %}
{% block hero %}
<section class="hero">
  <p class="host">{{ parts.avatar(view.organizer) }}<span>{{ "You’re planning" if view.is_viewer_organizer else view.organizer.name ~ " invited you to" }}</span></p>
  {{ parts.request_title(view) }}
  <p>{{ view.duration }}{% if view.other_names %} · with {{ view.other_names }}{% endif %}</p>
</section>
{% endblock %}
{% if error and error.field != "name" %}
{{ parts.banner("alert", "error" if error.status_code == 422 else "warning", error.user_message) }}
{% endif %}
{% block state %}{% endblock %}
<p class="promotion">
{% if view.is_viewer_member %}
  This plan is in your app too.<a href="whenabouts://">Open Whenabouts</a>
{% else %}
  Let your calendar answer next time.<a href="/get">Get Whenabouts free</a>
{% endif %}
</p>
{% endblock %}
