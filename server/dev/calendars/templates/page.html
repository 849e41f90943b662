<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %}</title>
    <link rel="stylesheet" href="/dev/console/static/console.css" />
    <style>
      .page {
        display: grid;
        max-width: 460px;
        grid-template-columns: minmax(0, 1fr);
        gap: 4px;
        margin: auto;
        padding: 40px 20px;
      }
      .page .card {
        margin: 4px 0 12px;
        overflow: hidden;
      }
      .page h2 {
        margin-top: 16px;
        color: var(--muted);
      }
      .page ul {
        padding: 0;
      }
      .page li:hover {
        background: none;
      }
      .page .thread-detail {
        white-space: normal;
      }
      .avatar svg {
        width: 20px;
        fill: none;
        stroke: currentcolor;
        stroke-linecap: round;
        stroke-linejoin: round;
        stroke-width: 2;
      }
      .google,
      .outlook {
        background: var(--blue-tint);
        color: var(--blue);
      }
      .allowed {
        background: light-dark(#e3f8ea, #143524);
        color: light-dark(#15803d, #4ade80);
      }
    </style>
  </head>
  <body>
    {% block content %}{% endblock %}
  </body>
</html>
