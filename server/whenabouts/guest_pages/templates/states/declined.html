{% extends "request.html" %}
{% import "parts.html" as parts %}
{% import "forms.html" as forms with context %}

{% block state %}
{% call parts.status_card("x", "neutral", "You’re sitting this one out") %}
<p>{{ view.organizer.name }} knows that you’re not coming. Changed your mind?</p>
{{ forms.join_form("Count me back in") }}
{% endcall %}
{% endblock %}
