{% extends "request.html" %}
{% import "parts.html" as parts %}
{% import "forms.html" as forms with context %}

{% block state %}
{% if view.has_new_options and not error %}
{{ parts.banner("refresh", "warning", "The times have changed. Please have another look.") }}
{% endif %}
<form id="reply" method="post" action="{{ path }}">
  <input type="hidden" name="options_version" value="{{ view.options_version }}">
  {{ forms.time_zone_input() }}
  <div class="section-heading"><h2 id="question">Which times work?</h2>{{ parts.time_zone(view) }}</div>
  <div class="options" role="group" aria-labelledby="question">
    {% for option in view.options %}
    <label class="card option" {{ parts.time_attributes(option.time) }}>
      {{ parts.option_summary(view, option) }}
      <input type="checkbox" name="slot_ids" value="{{ option.id }}"{{ " checked" if (option.id in form.slot_ids if form else option.is_picked) }}>
    </label>
    {% endfor %}
  </div>
  {% if not view.is_viewer_member %}
  <div class="field">{{ forms.name_field() }}</div>
  {% endif %}
</form>
{{ forms.decline_form("I can’t come at all", "Decline the invitation") }}
{% endblock %}

{% block footer %}
{# The main action comes first, so that Enter in the name field sends the picks. #}
<footer>
  <button id="send" class="button" form="reply" name="action" value="pick">Send times</button>
  <button class="button neutral" form="reply" name="action" value="pick_none">None work</button>
</footer>
{% endblock %}
