<!doctype html>
<title>Overview</title>
<style>
  body {
    margin: 0;
    height: 100vh;
    overflow: hidden;
    background: #14604f;
  }
  /* The stitching of the logomark. */
  body::before {
    content: '';
    position: absolute;
    inset: 24px;
    border: 3px dashed #f6f1e440;
    border-radius: 32px;
  }
  img {
    display: block;
    width: 100%;
  }
  .window,
  .phone {
    position: absolute;
    overflow: hidden;
    box-shadow: 0 24px 56px #04201a80;
  }
  .window {
    top: 68px;
    left: 68px;
    width: 1080px;
    padding-top: 34px;
    border-radius: 16px;
    background: #e2e1db;
  }
  .window::before {
    content: '';
    position: absolute;
    top: 11px;
    left: 16px;
    width: 12px;
    height: 12px;
    border-radius: 6px;
    background: #b4b6af;
    box-shadow:
      20px 0 #b4b6af,
      40px 0 #b4b6af;
  }
  .phone {
    bottom: 68px;
    width: 272px;
    border: 7px solid #171c1a;
    border-radius: 44px;
    background: #171c1a;
  }
</style>
<div class="window"><img alt="Web app" /></div>
<div class="phone" style="left: 890px"><img alt="Things" /></div>
<div class="phone" style="left: 1192px"><img alt="Detail" /></div>
<div class="phone" style="left: 1494px"><img alt="Maintenance" /></div>
