{% extends "base.html" %}

{% block title %}Too many tries{% endblock %}

{% block main %}
<main class="narrow notice">
  <div>
    <h1>Too many tries</h1>
    <p>Several invites that don’t work were opened from this network. Try again in an hour, or sign in to the app and paste the link there.</p>
  </div>
</main>
{% endblock %}
