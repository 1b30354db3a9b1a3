<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="color-scheme" content="light dark">
    <title>{% block title required %}{% endblock %} · Puddlehop</title>
    <link rel="icon" href="/static/icon.svg">
    <link rel="stylesheet" href="/static/site.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="brand">
      <img src="/static/icon.svg" alt="" width="40" height="40">
      Puddlehop
    </header>
    {% block main required %}{% endblock %}
    <footer>
      <a href="/terms">Terms</a>
      <a href="/privacy">Privacy</a>
      <a href="/delete-account">Delete account</a>
      <a href="mailto:{{ contact_email }}">Contact</a>
    </footer>
  </body>
</html>
