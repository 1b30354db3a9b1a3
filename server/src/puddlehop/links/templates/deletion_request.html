{% extends "base.html" %}
{% from "macros.html" import render_field %}

{% block title %}Delete your account{% endblock %}

{% block main %}
<main class="narrow">
  <div>
    <p class="overline">Step 1 of 2</p>
    <h1>Delete your account</h1>
    <p>Enter the email address that you sign in with. We’ll send a code to check that it’s you. Nothing is deleted yet.</p>
  </div>
  <form class="panel stack" method="post" action="/delete-account">
    {{ render_field("email", "Email address", error, {"type": "email", "autocomplete": "email", "value": email}) }}
    <button class="button">Send me a code</button>
  </form>
  <p class="caption">
    Signed in with Apple and hid your address? Delete your account from Profile in the app, or write to
    <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.
  </p>
</main>
{% endblock %}
