<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content="Follow this Longbed delivery" />
    <title>Follow this delivery · Longbed</title>
    <link rel="icon" href="/src/assets/logo.svg" />
    <link rel="stylesheet" href="/src/tracking-page/tracking-page.css" />
  </head>
  <body>
    <header><img src="/src/assets/logo.svg" alt="" width="36" height="36" />Longbed</header>
    <main>
      <p id="connection-notice" role="alert" data-tone="warning" hidden>Reconnecting. This may be out of date.</p>
      <section class="hero">
        <img id="empty-truck" src="/src/assets/truck-empty.svg" alt="" width="204" height="110" />
        <img id="loaded-truck" src="/src/assets/truck-medium.svg" alt="" width="204" height="110" hidden />
        <div role="status">
          <h1 id="headline">Finding this delivery…</h1>
          <p id="highlight" hidden></p>
          <p id="detail" hidden></p>
        </div>
        <button id="retry" type="button" hidden>Retry</button>
      </section>
      <div id="skeleton"></div>
      <ol id="steps" aria-label="Progress" hidden>
        <li>Booked</li>
        <li>Pickup</li>
        <li>Loaded</li>
        <li>Delivered</li>
      </ol>
      <section id="driver" aria-label="Driver" hidden>
        <span id="driver-initial" aria-hidden="true"></span>
        <div>
          <p id="driver-name"></p>
          <p id="truck"></p>
        </div>
        <span id="plate"></span>
      </section>
      <p id="footnote" hidden>This page updates by itself. The link stops working when the delivery ends.</p>
    </main>
    <script type="module" src="/src/tracking-page/main.ts"></script>
  </body>
</html>
