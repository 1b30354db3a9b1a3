{% extends "base.html" %}
{% from "macros.html" import render_field %}

{% block title %}Confirm deletion{% endblock %}

{% block main %}
<main class="narrow">
  <div>
    <p class="overline">Step 2 of 2</p>
    <h1>This can’t be undone</h1>
    <p>We sent a code to <b>{{ email }}</b>.</p>
  </div>
  <form class="panel stack" method="post" action="/delete-account/confirm">
    <ul>
      <li>Your profile, family details, messages, ideas and photos are removed.</li>
      <li>Future bookings are cancelled and refunded. If you run activities, so are your sessions.</li>
      <li>Plans that you own pass to another member.</li>
      <li>Your reviews stay without your name. We keep payment records.</li>
    </ul>
    <label class="checkbox">
      <input type="checkbox" name="delete_reviews" {{ "checked" if delete_reviews }}>
      Delete my reviews and tips too
    </label>
    <input type="hidden" name="email" value="{{ email }}">
    {{ render_field("code", "6-digit code", error, {"inputmode": "numeric", "autocomplete": "one-time-code"}) }}
    <button class="button destructive">Delete my account</button>
  </form>
  <a class="button secondary" href="/delete-account">Start again</a>
</main>
{% endblock %}
