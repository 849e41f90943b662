{# Import these macros with context. #}

{% macro time_zone_input() -%}
<input type="hidden" name="time_zone">
{%- endmacro %}

{% macro name_field() %}
{% set has_error = error and error.field == "name" %}
<label for="name">Your name</label>
<input id="name" name="name" value="{{ entered_name or view.viewer_name }}" maxlength="{{ max_name_length }}"
  autocomplete="given-name" autocapitalize="words" placeholder="Shown to the group"
  {%- if has_error %} aria-invalid="true" aria-describedby="name-error" autofocus{% endif %}>
{% if has_error %}<small id="name-error" class="field-error" role="alert">{{ error.user_message }}</small>{% endif %}
{% endmacro %}

{% macro decline_form(summary, button_label) %}
<details>
  <summary>{{ summary }}</summary>
  <form class="card confirmation" method="post" action="{{ path }}">
    <p>We’ll tell {{ view.organizer.name }} that you’re not coming. You can change your mind here later.</p>
    {{ time_zone_input() }}
    <button class="button error" name="action" value="decline">{{ button_label }}</button>
  </form>
</details>
{% endmacro %}

{% macro join_form(button_label) %}
<form method="post" action="{{ path }}">
  {{ time_zone_input() }}
  <button class="button" name="action" value="join">{{ button_label }}</button>
</form>
{% endmacro %}
