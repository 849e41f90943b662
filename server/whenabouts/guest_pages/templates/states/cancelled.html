{% extends "request.html" %}
{% import "parts.html" as parts %}

{% block state %}
{% call parts.status_card("x", "error", "This plan was cancelled") %}
<p>There’s nothing more to do. If it’s in your calendar, you can take it out.</p>
{% endcall %}
{% endblock %}
