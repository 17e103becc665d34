<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#3F1F8C" />
    <meta property="og:title" content="Join my committee on Baari" />
    <meta property="og:description" content="باری پر میری کمیٹی میں شامل ہوں" />
    <title>Join a committee on Baari</title>
    <style>
      :root {
        --surface: #fff;
        --text: #111827;
        --muted: #4b5563;
        --brand: #6d28d9;
        --tint: #f5f3ff;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --surface: #1b1830;
          --text: #f5f3ff;
          --muted: #b4afcb;
          --brand: #c4b5fd;
          --tint: #2a2150;
        }
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        min-height: 100vh;
        padding: 24px 16px;
        background: linear-gradient(160deg, #3f1f8c, #5b2bc8 55%, #7c3aed);
        color: #fff;
        font:
          16px/1.45 'Plus Jakarta Sans',
          system-ui,
          sans-serif;
        text-align: center;
      }
      [lang='ur'] {
        font-family: 'Noto Nastaliq Urdu', 'Noto Naskh Arabic', system-ui, sans-serif;
        line-height: 2.2;
        text-wrap: balance;
      }
      main {
        width: 100%;
        max-width: 400px;
      }
      h1 {
        margin: 12px 0 6px;
        font-size: 28px;
        font-weight: 800;
        line-height: 1.2;
        text-wrap: balance;
      }
      header p {
        color: #ede9fe;
        font-size: 18px;
      }
      section {
        display: grid;
        gap: 16px;
        margin: 20px 0;
        padding: 24px 20px;
        border-radius: 24px;
        background: var(--surface);
        color: var(--muted);
        font-size: 14px;
        box-shadow: 0 16px 40px #1e0b5259;
      }
      .label {
        display: flex;
        align-items: baseline;
        justify-content: space-between;
        font-weight: 600;
      }
      .code {
        padding: 16px 0;
        border: 2px dashed var(--brand);
        border-radius: 16px;
        background: var(--tint);
        color: var(--brand);
        font:
          800 36px/1.2 ui-monospace,
          monospace;
        letter-spacing: 0.25em;
        text-indent: 0.25em;
        -webkit-user-select: all;
        user-select: all;
      }
      a {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        justify-content: center;
        gap: 0 16px;
        min-height: 52px;
        border-radius: 26px;
        background: linear-gradient(90deg, #7c3aed, #4f46e5);
        color: #fff;
        font-size: 16px;
        font-weight: 700;
        text-decoration: none;
      }
      a:active {
        transform: scale(0.97);
      }
      a:focus-visible {
        outline: 3px solid var(--text);
        outline-offset: 2px;
      }
      footer {
        color: #ede9fe;
        font-size: 14px;
      }
    </style>
  </head>
  <body>
    <main>
      <header>
        <svg
          width="72"
          height="72"
          viewBox="-36 -36 72 72"
          fill="#fff"
          role="img"
          aria-label="Baari"
        >
          <circle cy="-25" r="10" fill="#fbbf24" />
          <circle cx="21.7" cy="-12.5" r="7" />
          <circle cx="21.7" cy="12.5" r="7" />
          <circle cy="25" r="7" />
          <circle cx="-21.7" cy="12.5" r="7" />
          <circle cx="-21.7" cy="-12.5" r="7" />
        </svg>
        <h1>You’re invited to a committee</h1>
        <p lang="ur" dir="rtl">آپ کو کمیٹی میں شامل ہونے کی دعوت ہے</p>
      </header>
      {{if .Code}}
      <section>
        <div>
          <p class="label"><span>Invite code</span> <span lang="ur" dir="rtl">دعوتی کوڈ</span></p>
          <p class="code" translate="no">{{.Code}}</p>
        </div>
        <a href="baari://join/{{.Code}}"
          ><span>Open Baari</span> <span lang="ur" dir="rtl">باری کھولیں</span></a
        >
        <div>
          <p>Nothing opens? Install the Baari app, tap Join and enter this code.</p>
          <p lang="ur" dir="rtl">
            ایپ نہ کھلے تو باری انسٹال کریں، ”کمیٹی میں شامل ہوں“ دبائیں اور یہ کوڈ لکھیں۔
          </p>
        </div>
      </section>
      {{else}}
      <section>
        <p>This link is incomplete. Ask the committee’s admin to send the invite again.</p>
        <p lang="ur" dir="rtl">یہ لنک ادھورا ہے۔ کمیٹی کے منتظم سے دعوت دوبارہ منگوائیں۔</p>
      </section>
      {{end}}
      <footer>
        <p>Baari keeps the register. It never holds money.</p>
        <p lang="ur" dir="rtl">باری میں صرف حساب رہتا ہے، رقم نہیں۔</p>
      </footer>
    </main>
  </body>
</html>
