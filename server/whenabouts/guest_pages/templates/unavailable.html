{% extends "base.html" %}
{% import "parts.html" as parts %}

{% block title %}Please try again{% endblock %}

{% block content %}
{% call parts.status_card("alert", "warning", "We’re having trouble", heading_tag="h1") %}
<p>Reload this page in a moment. If you were sending a reply, reloading sends it again.</p>
{% endcall %}
{% endblock %}
