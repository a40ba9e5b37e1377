{% extends "base.html" %}

{% block title %}{{ listing.title }}{% endblock %}

{% block head %}
{% set summary = price ~ " · " ~ listing.place_name %}
{% set cover = listing.images[0] %}
<link rel="stylesheet" href="{{ url_for('web.static', filename='listing.css') }}" />
<link rel="canonical" href="{{ public_url }}" />
<meta name="description" content="{{ summary }}" />
<meta property="og:type" content="website" />
<meta property="og:url" content="{{ public_url }}" />
<meta property="og:title" content="{{ listing.title }}" />
<meta property="og:description" content="{{ summary }}" />
<meta property="og:image" content="{{ cover.url }}" />
<meta property="og:image:width" content="{{ cover.width }}" />
<meta property="og:image:height" content="{{ cover.height }}" />
<meta name="twitter:card" content="summary_large_image" />
{% endblock %}

{% block content %}
<article class="listing">
  <section class="gallery" aria-label="Photos" tabindex="0">
    {% for image in listing.images %}
    <a href="{{ image.url }}">
      <img
        src="{{ image.url }}"
        alt="Photo {{ loop.index }} of {{ loop.length }}"
        loading="{{ 'eager' if loop.first else 'lazy' }}"
      />
      {% if loop.length > 1 %}<span class="counter" aria-hidden="true">{{ loop.index }} / {{ loop.length }}</span>{% endif %}
    </a>
    {% endfor %}
  </section>

  <div class="details">
    <header>
      <p class="price {{ listing.price_type }}">
        {{ price }}
        {% if listing.price_type == "negotiable" %}<span class="badge">Negotiable</span>{% endif %}
      </p>
      <h1 dir="auto">{{ listing.title }}</h1>
      <p class="area"><span class="icon map-pin"></span><bdi>{{ listing.place_name }}</bdi></p>
    </header>

    <dl class="specifications">
      {% for label, value in specifications.items() %}
      <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
      {% endfor %}
    </dl>

    {% if listing.description %}<p class="description" dir="auto">{{ listing.description }}</p>{% endif %}

    {% if listing.tags %}
    <ul class="tags" aria-label="Tags">
      {% for tag in listing.tags %}<li>#{{ tag }}</li>{% endfor %}
    </ul>
    {% endif %}

    {% set seller_name = listing.seller.business_name or listing.seller.display_name %}
    <section class="seller" aria-label="Seller">
      <span class="avatar" aria-hidden="true">{{ seller_name[:1] | upper }}</span>
      <p>
        <strong dir="auto">{{ seller_name }}</strong>
        {{ "Business" if listing.seller.is_business else "Private seller" }} · Since {{ listing.seller.created_at.year }}
      </p>
    </section>

    <div class="action-bar">
      <a class="button" href="{{ app_url }}">Open in Boltyard</a>
      <p>Message the seller in the app.</p>
    </div>
    {% include "download_links.html" %}
  </div>
</article>
{% endblock %}
