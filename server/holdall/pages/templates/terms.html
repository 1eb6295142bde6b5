{% extends "base.html" %}
{% block title %}Terms of use{% endblock %}
{% block lead %}
These terms are between you and {{ operator_name }} (“we”). They apply when you use the Holdall app, the web app or an account.
{% endblock %}
{% block summary %}
<li>What you record in Holdall is yours, and you can export it at any time.</li>
<li>Holdall is free for up to 50 Things. Plus is optional.</li>
<li>Plus renews until you cancel it in the store where you bought it.</li>
<li>When Plus ends, none of your Things are deleted.</li>
{% endblock %}
{% block content %}
<h2>Your account</h2>
<p>The phone app works without an account. Your inventory is then kept on that phone, and we have no copy to restore if the phone is lost.</p>
<p>An account adds sync and the web app. You sign in with a code that we send by email, so anyone who can read your email can open your account. An account is for one person.</p>

<h2>Your content</h2>
<p>You keep every right to your records, photos and files. You allow us to store them, make thumbnails of them and send them to your devices, only so that Holdall works for you.</p>
<p>Don’t store anything that is unlawful or that you have no right to store, and don’t disrupt the service or try to reach someone else’s account. We may close an account that does.</p>

<h2>Plans</h2>
<table>
  <thead>
    <tr><td></td><th scope="col">Free</th><th scope="col">Plus</th></tr>
  </thead>
  <tbody>
    <tr><th scope="row">Things</th><td>50</td><td>Unlimited</td></tr>
    <tr><th scope="row">Cloud storage</th><td>250 MB</td><td>5 GB</td></tr>
    <tr><th scope="row">Largest file</th><td>25 MB</td><td>25 MB</td></tr>
  </tbody>
</table>
<p>A file that doesn’t fit in your cloud storage stays on your phone until there is room. Going over a limit never costs extra.</p>

<h2>Paying for Plus</h2>
<p>Plus is a monthly or annual subscription, sold through the App Store or Google Play. The app shows the price before you buy, and the store takes the payment.</p>
<p>It renews automatically until you cancel it in your store’s subscription settings. On the App Store, cancel at least 24 hours before the renewal. After you cancel, Plus lasts until the end of the period you paid for. The store handles refunds, and a purchase that it takes back no longer gives you Plus.</p>
<p>A subscription belongs to one Holdall account. <strong>Deleting your account or the app does not cancel it.</strong> After deleting an account, you can restore the subscription to a new one.</p>

<h2>When Plus ends</h2>
<p>You can still see, edit and export all of your Things. You can add new ones when you have fewer than 50, and upload files when they fit in 250 MB.</p>

<h2>What we can and can’t promise</h2>
<p>We work to keep Holdall running and your data safe, but we can’t promise that it is always available or free of faults. Keep an export of anything important.</p>
<p>Values and reports repeat what you entered: they are not an appraisal. Reminders depend on your phone’s settings, so don’t rely on them alone where safety is at stake. NFC tags are sold separately and need a phone that can read them.</p>
<p>As far as the law allows, we are not liable for indirect losses. Nothing here limits the rights that consumer law gives you.</p>

<h2>Leaving, and changes</h2>
<p>You can delete your account in Settings at any time. The <a href="/privacy">privacy policy</a> says what happens to your data. When these terms change, we publish the new version on this page.</p>
{% endblock %}
