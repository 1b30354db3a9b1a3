<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Test payment</title>
    <link rel="icon" href="/static/icon.svg">
    <link rel="stylesheet" href="/static/site.css">
    <style>
      main { padding-top: 32px; }
      .badge { justify-self: start; padding: 6px 14px; border-radius: 999px; background: #fef3c7; color: #92400e; font-weight: 600; }
      .total { display: flex; justify-content: space-between; align-items: baseline; padding-top: 16px; border-top: 1px solid var(--border); }
      .total b { font: 600 2rem var(--title-font); }
    </style>
  </head>
  <body>
    <main class="narrow">
      <p class="badge">Test payment</p>
      <div>
        <h1>Pay Puddlehop</h1>
        <p>This page stands in for PayPal. No money moves.</p>
      </div>
      <div class="panel stack">
        <div>
          <h2>{{ title }}</h2>
          <p class="caption">{{ tickets }}</p>
        </div>
        <p class="total">Total <b>{{ total }}</b></p>
      </div>
      <form class="stack" method="post">
        <button class="button" name="result" value="approved">Approve</button>
        <button class="button secondary" name="result" value="cancelled">Cancel</button>
      </form>
      <p class="caption">Order {{ order_id }}</p>
    </main>
  </body>
</html>
