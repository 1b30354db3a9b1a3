{% extends "base.html" %}

{% block title %}{{ document.title }}{% endblock %}

{% block main %}
<main class="document">
  <div>
    <p class="overline">Updated {{ document.updated_on.day }} {{ document.updated_on.strftime("%B %Y") }}</p>
    <h1>{{ document.title }}</h1>
  </div>
  {% for section in document.sections %}
  <section>
    <h2>{{ section.heading }}</h2>
    {% for paragraph in section.paragraphs %}
    <p>{{ paragraph | urlize }}</p>
    {% endfor %}
  </section>
  {% endfor %}
</main>
{% endblock %}
