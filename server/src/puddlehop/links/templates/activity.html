{% extends "base.html" %}
{% from "macros.html" import render_app_buttons, render_open_graph, render_rating with context %}
{% set ages = labels.format_ages(activity) %}
{% set price = labels.format_price(activity) %}

{% block title %}{{ activity.title }}{% endblock %}

{% block head %}
{% set summary = [ages, price, activity.description or activity.address] | select | join(" · ") %}
{{ render_open_graph(activity.title, summary, activity.photo_urls[0], path) }}
{% endblock %}

{% block main %}
<main>
  <div class="hero">
    <img src="{{ activity.photo_urls[0] }}" alt="">
    <div class="stack">
      <div>
        <p class="overline">{{ activity.provider.name }}</p>
        <h1>{{ activity.title }}</h1>
        <p class="details">{{ render_rating(activity) }} <span>{{ activity.address }}</span></p>
      </div>
      <dl class="facts">
        <div><dt>For</dt><dd>{{ ages }}</dd></div>
        <div><dt>Price</dt><dd>{{ price }}</dd></div>
        <div><dt>Setting</dt><dd>{{ labels.SETTING_LABELS[activity.setting] }}</dd></div>
      </dl>
      {{ render_app_buttons(path) }}
    </div>
  </div>
  <div class="columns">
    {% if activity.description %}
    <section>
      <h2>About</h2>
      <p class="description">{{ activity.description }}</p>
    </section>
    {% endif %}
    {% if activity.amenities %}
    <section>
      <h2>Amenities</h2>
      <ul class="chips">
        {% for amenity in activity.amenities %}
        <li>{{ labels.AMENITY_LABELS[amenity] }}</li>
        {% endfor %}
      </ul>
    </section>
    {% endif %}
  </div>
</main>
{% endblock %}
