{% extends "base.html" %}
{% set heading = "Your account is deleted" if is_deleted else "No account found" %}

{% block title %}{{ heading }}{% endblock %}

{% block main %}
<main class="narrow notice">
  <div>
    <h1>{{ heading }}</h1>
    {% if is_deleted %}
    <p>You are signed out everywhere, and any refunds will go back through PayPal. Thank you for hopping along with us.</p>
    {% else %}
    <p>No Puddlehop account uses <b>{{ email }}</b>, so nothing was deleted. You may have signed in with Apple or with another address.</p>
    {% endif %}
  </div>
  {% if not is_deleted %}
  <a class="button" href="/delete-account">Try another address</a>
  {% endif %}
</main>
{% endblock %}
