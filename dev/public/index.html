<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Deckle</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="stylesheet" href="/frame.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <div id="root">
      <!-- React replaces this when the app starts. -->
      <div class="starting">
        <img src="/favicon.png" alt="" width="120" height="120" />The first start takes about a
        minute.
      </div>
    </div>

    <!-- dev/page/ fills these in. -->
    <template id="panel">
      <aside class="panel" aria-label="Samples and camera">
        <header>
          <h1><img src="/favicon.png" alt="" width="44" height="44" />Deckle</h1>
          <p>The offline Android scanner, run in your browser.</p>
        </header>
        <section>
          <div class="heading">
            <h2>Sample documents</h2>
            <button class="add-all">Add all</button>
          </div>
          <ul class="documents"></ul>
          <p class="note" role="status">Add one to see it in the Library tab.</p>
        </section>
        <section>
          <div class="heading">
            <h2>Sample photos</h2>
            <p class="note">Download for Scan › Gallery</p>
          </div>
          <ul class="photos"></ul>
        </section>
        <section>
          <div class="heading">
            <h2 id="camera-heading">Camera</h2>
            <p class="note">A change restarts the app</p>
          </div>
          <div class="cameras" role="radiogroup" aria-labelledby="camera-heading">
            <label><input type="radio" name="camera" value="desk" />Sample pages</label>
            <label><input type="radio" name="camera" value="webcam" />Your webcam</label>
          </div>
        </section>
      </aside>
    </template>

    <template id="document">
      <li>
        <img alt="" />
        <div>
          <h3></h3>
          <p class="note"></p>
        </div>
        <button>Add</button>
      </li>
    </template>

    <template id="photo">
      <li>
        <a><img alt="" /><span></span></a>
      </li>
    </template>

    <template id="drawer">
      <div class="drawer">
        <button class="edge-tab" aria-haspopup="dialog">Samples</button>
        <dialog aria-label="Samples and camera" closedby="any">
          <form method="dialog">
            <button class="close" aria-label="Close">
              <svg viewBox="0 0 24 24" width="22"><path d="M6 6l12 12M18 6L6 18" /></svg>
            </button>
          </form>
        </dialog>
      </div>
    </template>
  </body>
</html>
