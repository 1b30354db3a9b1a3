{% macro render_open_graph(title, description, image_url, path) %}
{% set summary = description.split() | join(" ") | truncate(200) %}
<link rel="canonical" href="{{ public_url }}{{ path }}">
<meta name="description" content="{{ summary }}">
<meta property="og:site_name" content="Puddlehop">
<meta property="og:type" content="website">
<meta property="og:title" content="{{ title }}">
<meta property="og:description" content="{{ summary }}">
<meta property="og:image" content="{{ image_url }}">
<meta property="og:url" content="{{ public_url }}{{ path }}">
<meta name="twitter:card" content="summary_large_image">
{% endmacro %}

{% macro render_app_buttons(path, label="Open in Puddlehop") %}
<div class="app-buttons">
  <a class="button" href="{{ build_scheme_url(path) }}">{{ label }}</a>
  {% if app_store_url or play_store_url %}
  <p class="caption">New here? The app is free for families.</p>
  <div class="stores">
    {% if app_store_url %}
    <a class="button secondary" href="{{ app_store_url }}">App Store</a>
    {% endif %}
    {% if play_store_url %}
    <a class="button secondary" href="{{ play_store_url }}">Google Play</a>
    {% endif %}
  </div>
  {% endif %}
</div>
{% endmacro %}

{% macro render_rating(activity) %}
{% if activity.rating_count %}
<span class="rating">
  <span class="star" role="img" aria-label="Rated">★</span>
  <b>{{ "%.1f" | format(activity.rating_avg) }}</b> ({{ activity.rating_count }})
</span>
{% endif %}
{% endmacro %}

{% macro render_field(name, label, error, attributes) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {% if error %}
  <input id="{{ name }}" name="{{ name }}" required aria-invalid="true" aria-describedby="error"{{ attributes | xmlattr }}>
  <p id="error" class="error" role="alert">{{ error }}</p>
  {% else %}
  <input id="{{ name }}" name="{{ name }}" required{{ attributes | xmlattr }}>
  {% endif %}
</div>
{% endmacro %}
