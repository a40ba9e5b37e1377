{% extends "base.html" %}

{% block title %}Delete your account{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ url_for('web.static', filename='form.css') }}" />{% endblock %}

{% block content %}
<form class="form" method="post">
  <h1>{{ self.title() }}</h1>
  <p>This can’t be undone. It works for a suspended account too, whose e-mail address and number then can’t be used on Boltyard for a year.</p>
  <ul>
    <li>Your name, photo, e-mail address and phone number are erased.</li>
    <li>Your listings are deleted, and any featured time or credit is lost.</li>
    <li>Your reviews and the messages you sent stay, under “Deleted user”.</li>
  </ul>
  <label>
    E-mail
    <input name="email" inputmode="email" autocomplete="username" autocapitalize="none" value="{{ email }}" required />
  </label>
  <label>
    Password
    <input name="password" type="password" autocomplete="current-password" required {{ "autofocus" if error_message }} />
  </label>
  {% if error_message %}<p class="error" role="alert">{{ error_message }}</p>{% endif %}
  <button class="button danger">Delete my account</button>
  <p class="help">
    Forgot your password? Reset it in the app, or write to
    <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.
  </p>
</form>
{% endblock %}
