<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Quoin preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <template id="phone-frame">
      <iframe src="./?fullscreen" title="Quoin"></iframe>
      <aside>
        <h1>Quoin preview</h1>
        <p>
          The phone app, with browser stand-ins for storage, photos and sharing.
        </p>
        <a href="./?demo">Replace the data with demo data</a>
        <a href="./?fullscreen">Fill the window, as on a tablet</a>
        <label
          ><input type="checkbox" name="denyPermission" /> Deny photo
          permission</label
        >
        <label
          ><input type="checkbox" name="failWrites" /> Fail storage
          writes</label
        >
      </aside>
    </template>
    <script type="module" src="./index.js"></script>
  </body>
</html>
