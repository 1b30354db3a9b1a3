{% extends "base.html" %}

{% block title %}Back to the app{% endblock %}

{% block head %}
<meta http-equiv="refresh" content="0; url={{ build_scheme_url(path) }}">
{% endblock %}

{% block main %}
<main class="narrow notice">
  <div>
    {% if is_approved %}
    <h1>One more step</h1>
    <p>Go back to Puddlehop to finish your booking.</p>
    {% else %}
    <h1>Payment cancelled</h1>
    <p>You haven’t been charged. You can try again in Puddlehop while your seats are held.</p>
    {% endif %}
  </div>
  <a class="button" href="{{ build_scheme_url(path) }}">Back to Puddlehop</a>
</main>
{% endblock %}
