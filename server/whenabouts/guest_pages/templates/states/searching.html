{% extends "request.html" %}
{% import "parts.html" as parts %}

{% block state %}
{% call parts.status_card("search", "primary pulse", "Finding times…") %}
<p>{{ view.organizer.name }} is looking for times that suit everyone. This takes a few seconds.</p>
<a class="button primary" href="{{ path }}" data-follows-automatically>Check again</a>
{% endcall %}
{% endblock %}
