{# The shapes are those of the Feather icon set, which the app uses too. #}
{% set ICON_PATHS = {
  "alert": "M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20M12 8v4m0 4h.01",
  "calendar": "M5 4h14a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2m11-2v4M8 2v4m-5 4h18",
  "check": "M20 6 9 17l-5-5",
  "clock": "M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20m0 4v6l4 2",
  "globe": "M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20M2 12h20M12 2a14.5 14.5 0 0 1 0 20 14.5 14.5 0 0 1 0-20",
  "link": "M15 7h3a5 5 0 0 1 0 10h-3m-6 0H6A5 5 0 0 1 6 7h3m-1 5h8",
  "message": "M21 15a2 2 0 0 1-2 2H7l-4 4V5a2 2 0 0 1 2-2h14a2 2 0 0 1 2 2z",
  "pin": "M21 10c0 7-9 13-9 13s-9-6-9-13a9 9 0 0 1 18 0m-9-3a3 3 0 1 0 0 6 3 3 0 0 0 0-6",
  "refresh": "M23 4v6h-6m3.5 5a9 9 0 1 1-2.1-9.4L23 10",
  "search": "M11 3a8 8 0 1 0 0 16 8 8 0 0 0 0-16m10 18-4.3-4.3",
  "users": "M17 21v-2a4 4 0 0 0-4-4H5a4 4 0 0 0-4 4v2M9 3a4 4 0 1 0 0 8 4 4 0 0 0 0-8m14 18v-2a4 4 0 0 0-3-3.9m-4-12a4 4 0 0 1 0 7.8",
  "x": "M18 6 6 18M6 6l12 12",
} %}
{% set MAX_AVATAR_COUNT = 5 %}
{% set LONG_TITLE_LENGTH = 40 %}

{% macro icon(name) -%}
<svg viewBox="0 0 24 24" aria-hidden="true"><path d="{{ ICON_PATHS[name] }}"/></svg>
{%- endmacro %}

{% macro request_title(view) -%}
<h1{% if view.title | length > LONG_TITLE_LENGTH %} class="long"{% endif %}>{{ view.title }}</h1>
{%- endmacro %}

{% macro avatar(person) -%}
<span class="avatar tint-{{ person.tint_index }}" aria-hidden="true">{{ person.initial }}</span>
{%- endmacro %}

{% macro avatar_stack(people) %}
{% set visible_count = MAX_AVATAR_COUNT - 1 if people | length > MAX_AVATAR_COUNT else people | length %}
<p class="avatars" aria-hidden="true">
  {% for person in people[:visible_count] %}{{ avatar(person) }}{% endfor %}
  {% if people | length > visible_count %}<span class="avatar neutral">+{{ people | length - visible_count }}</span>{% endif %}
</p>
{% endmacro %}

{# `page.js` rewrites each label inside an element that has these attributes. #}
{% macro time_attributes(time) -%}
data-start="{{ time.start }}" data-end="{{ time.end }}"
{%- endmacro %}

{% macro time_label(time, name) -%}
<span data-label="{{ name }}">{{ time.labels[name] }}</span>
{%- endmacro %}

{% macro time_zone(view) -%}
<span class="zone">{{ icon("globe") }}<span data-time-zone>{{ view.time_zone_label }}</span></span>
{%- endmacro %}

{% macro option_summary(view, option) %}
<span class="tile">{{ time_label(option.time, "weekday") }} {{ time_label(option.time, "day") }}</span>
<span class="text">
  <strong>{{ time_label(option.time, "range") }}</strong>
  <small>{{ time_label(option.time, "shortDate") }} · <span>Option {{ option.number }}</span>
    {%- if option.confirmed_count %}<span class="tally"> {{ option.confirmed_count }} said yes</span>
    {%- elif not view.has_replies %}<span class="tally"> no replies yet</span>{% endif %}</small>
</span>
{% endmacro %}

{% macro row(icon_name, tone, title, detail=None) %}
<div class="row">
  <span class="circle {{ tone }}">{{ icon(icon_name) }}</span>
  <p class="text"><strong>{{ title }}</strong>{% if detail %}<small>{{ detail }}</small>{% endif %}</p>
</div>
{% endmacro %}

{% macro status_card(icon_name, tone, title, heading_tag="h2") %}
<section class="card status">
  <span class="circle {{ tone }}">{{ icon(icon_name) }}</span>
  <{{ heading_tag }}>{{ title }}</{{ heading_tag }}>
  {{ caller() }}
</section>
{% endmacro %}

{% macro banner(icon_name, tone, text) %}
<p class="banner {{ tone }}" role="alert">{{ icon(icon_name) }}{{ text }}</p>
{% endmacro %}
