{% extends "base.html" %}
{% from "macros.html" import render_app_buttons with context %}

{% block title %}Link not available{% endblock %}

{% block main %}
<main class="narrow notice">
  <img src="/static/not-found.png" alt="" width="280" height="210">
  <div>
    <h1>This link isn’t available</h1>
    <p>It may have ended or been removed, or the link was cut short. There is plenty more to do in the app.</p>
  </div>
  {{ render_app_buttons("/", "Open Puddlehop") }}
</main>
{% endblock %}
