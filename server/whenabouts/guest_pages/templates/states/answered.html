{% extends "request.html" %}
{% import "parts.html" as parts %}
{% import "forms.html" as forms with context %}

{% block state %}
{% set picked_options = view.options | selectattr("is_picked") | list %}
<div class="card" role="status">
{% if picked_options %}
  {{ parts.row("check", "success", "Thanks, your reply is in", "We’ll message you when " ~ view.organizer.name ~ " picks a time.") }}
{% else %}
  {{ parts.row("check", "success", "Thanks, your reply is in", "None of the times on offer work for you. We’ll message you when there’s news.") }}
{% endif %}
</div>
{% if picked_options %}
<div class="section-heading"><h2>Works for you</h2>{{ parts.time_zone(view) }}</div>
<ul class="card">
  {% for option in picked_options %}
  <li class="row picked" {{ parts.time_attributes(option.time) }}>{{ parts.option_summary(view, option) }}{{ parts.icon("check") }}</li>
  {% endfor %}
</ul>
{% endif %}
<a class="button primary" href="{{ path }}?edit=1">Change my reply</a>
{{ forms.decline_form("I can’t come at all", "Decline the invitation") }}
{% endblock %}
