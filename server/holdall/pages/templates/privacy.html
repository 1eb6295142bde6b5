{% extends "base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block lead %}
A list of what you own is personal. This page says what {{ operator_name }} (“we”) stores when you use Holdall, why, and for how long.
{% endblock %}
{% block summary %}
<li>Without an account, your inventory is not sent to us.</li>
<li>With an account, we store it so that your own devices can sync.</li>
<li>Holdall has no ads, analytics or trackers, and we don’t sell your data.</li>
<li>You can export everything, or delete your account, in Settings.</li>
{% endblock %}
{% block content %}
<h2>Without an account</h2>
<p>Your Things, photos and files are kept on your phone, and in your phone’s own backup if you use one. The app contacts us only to look up an address for a position that you save.</p>

<h2>What we store for an account</h2>
<dl>
  <dt>Your email address</dt>
  <dd>To send sign-in codes. A code works once and expires after ten minutes.</dd>
  <dt>Your inventory</dt>
  <dd>Things, maintenance entries, linked tags, saved positions, photos and PDFs, to sync them. No other user can see them.</dd>
  <dt>Your sign-ins</dt>
  <dd>A record of each signed-in session, and a random id for the device that made each change, to notice conflicting edits.</dd>
  <dt>Your subscription</dt>
  <dd>The store’s purchase reference, the product and its dates, to give you Plus. We never see your payment details.</dd>
</dl>
<p>With or without an account, we count requests from each network address to stop abuse. The count is kept briefly, under a hash of the address.</p>
<p>Data is encrypted on its way to us. It is not end-to-end encrypted, so the people who run our servers are technically able to read it.</p>

<h2>Location</h2>
<p>Holdall reads your position only when you ask it to save one, and never in the background. To find the nearest town, the app sends us that position rounded to about a kilometre, without your account. We don’t store or log that lookup.</p>
<p>The exact position is saved with the Thing, and syncs with it if you are signed in. The map is built into the app, so no map provider learns what you look at. Photos lose their embedded location when you add them.</p>

<h2>Camera, photos and NFC</h2>
<p>The app uses them when you take or choose a photo, or scan a label or tag. A tag or label holds a link with the Thing’s random id. The link shows nothing of your inventory to anyone else.</p>

<h2>Who else handles your data</h2>
<p>The providers that host our servers and deliver our email handle it on our behalf. If you buy Plus, Apple or Google receives your account’s random id with the purchase, and their own privacy policies apply. We disclose data to anyone else only when the law requires it.</p>

<h2>Cookies</h2>
<p>The web app sets one cookie, which keeps you signed in. It doesn’t keep your records in the browser after you close it. The browser may cache the photos and files that it showed; signing out tells it to clear them.</p>

<h2>How long we keep it</h2>
<dl>
  <dt>A deleted Thing</dt>
  <dd>Stays in Recently deleted for 30 days, unless you delete it permanently sooner. Then only its id and dates remain, so that your other devices learn it is gone.</dd>
  <dt>A deleted account</dt>
  <dd>Is closed at once, and its email address, records and files are erased shortly after. A subscription’s purchase reference remains, without your account, so that you can restore it.</dd>
  <dt>Server backups</dt>
  <dd>May hold erased data until they are replaced.</dd>
</dl>

<h2>Your rights</h2>
<p>You can see and correct your inventory in the app. In Settings you can export it or delete your account. Depending on where you live, you may also have the right to object to or restrict our use of your data, and to complain to a data protection authority.</p>
{% endblock %}
