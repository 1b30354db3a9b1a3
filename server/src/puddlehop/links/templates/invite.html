{% extends "base.html" %}
{% from "macros.html" import render_app_buttons with context %}

{% block title %}{{ title }}{% endblock %}

{% block head %}
<meta name="robots" content="noindex">
<meta property="og:site_name" content="Puddlehop">
<meta property="og:title" content="{{ title }}">
<meta property="og:description" content="You’re invited to plan this together on Puddlehop.">
{% endblock %}

{% block main %}
<main class="narrow notice">
  <div>
    <p class="overline">You’re invited to a plan</p>
    <h1>{{ title }}</h1>
    <p>Suggest things to do, vote on ideas and sort out the details together.</p>
  </div>
  {{ render_app_buttons(path) }}
  <div class="panel">
    <p class="caption">Just installed the app? Open Plans and join with this code.</p>
    <h2>{{ invite_code }}</h2>
  </div>
</main>
{% endblock %}
