<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <meta name="robots" content="noindex, nofollow">
  <title>{% block title %}{% endblock %} · Whenabouts</title>
  <meta property="og:site_name" content="Whenabouts">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ self.title() }}">
  <meta property="og:description" content="{% block description %}Find a time that works for everyone.{% endblock %}">
  <meta property="og:image" content="{{ public_url }}{{ static_urls['icon.png'] }}">
  <link rel="icon" href="{{ static_urls['logo.svg'] }}">
  <link rel="apple-touch-icon" href="{{ static_urls['icon.png'] }}">
  <link rel="stylesheet" href="{{ static_urls['page.css'] }}">
  <script type="module" src="{{ static_urls['page.js'] }}"></script>
</head>
<body>
  <header class="brand"><img src="{{ static_urls['logo.svg'] }}" alt="" width="26" height="26">Whenabouts</header>
  <main>
{% block content %}{% endblock %}
  </main>
{% block footer %}{% endblock %}
</body>
</html>
