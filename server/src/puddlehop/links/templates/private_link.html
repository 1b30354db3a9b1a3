{% extends "base.html" %}
{% from "macros.html" import render_app_buttons with context %}

{% block title %}Continue in the app{% endblock %}

{% block main %}
<main class="narrow notice">
  <div>
    <h1>Continue in the app</h1>
    <p>This is private, so it opens only in Puddlehop. Use this link on the phone where you are signed in.</p>
  </div>
  {{ render_app_buttons(path) }}
</main>
{% endblock %}
