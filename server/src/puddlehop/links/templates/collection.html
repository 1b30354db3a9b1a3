{% extends "base.html" %}
{% from "macros.html" import render_app_buttons, render_open_graph, render_rating with context %}
{% set max_card_count = 12 %}
{% set count = collection.activity_count %}
{% set count_label = "1 activity" if count == 1 else count ~ " activities" %}

{% block title %}{{ collection.title }}{% endblock %}

{% block head %}
{% set summary = collection.description or count_label ~ " for families" %}
{{ render_open_graph(collection.title, summary, image_url, path) }}
{% endblock %}

{% block main %}
<main>
  <div class="hero">
    <img class="banner" src="{{ image_url }}" alt="">
    <div class="stack">
      <div>
        <p class="overline">{{ overline }} · {{ count_label }}</p>
        <h1>{{ collection.title }}</h1>
        <p class="description">{{ collection.description }}</p>
      </div>
      {{ render_app_buttons(path) }}
    </div>
  </div>
  <ul class="cards">
    {% for activity in collection.activities[:max_card_count] %}
    <li>
      <a href="{{ build_link_path(LinkKind.ACTIVITY, activity.id) }}">
        <img src="{{ activity.photo_url }}" alt="" loading="lazy">
        <div>
          <h2>{{ activity.title }}</h2>
          <p class="details">
            <span>{{ labels.format_ages(activity) }} · {{ labels.format_price(activity) }}</span>
            {{ render_rating(activity) }}
          </p>
        </div>
      </a>
    </li>
    {% endfor %}
  </ul>
  {% if count > max_card_count %}
  <p class="caption">See all {{ count }} in the app.</p>
  {% endif %}
</main>
{% endblock %}
