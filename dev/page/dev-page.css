.dev-page {
  flex: 1;
  overflow: auto;
  background: #e9e3d9;
  color: #221e1a;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
.dev-page main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 24px;
  padding: 16px;
}
.dev-page :is(h1, h2, h3, p) {
  margin: 0;
}
.dev-page h1 {
  margin-right: auto;
  font:
    600 26px Georgia,
    serif;
}
.dev-page h2 {
  font:
    600 18px Georgia,
    serif;
}
.dev-page h3 {
  font-size: 15px;
}
.dev-page :is(button, .button) {
  padding: 8px 14px;
  border: 1px solid #cfc6b8;
  border-radius: 999px;
  background: #fff;
  color: #1f5c4d;
  font:
    600 13px system-ui,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}
.dev-page fieldset {
  display: grid;
  gap: 4px;
  margin: 0;
  border: 1px solid #cfc6b8;
  border-radius: 12px;
}
.dev-page .banner {
  padding: 12px 16px;
  background: #fbebdd;
  color: #9a4318;
  font-weight: 600;
}
.dev-page .phone {
  display: flex;
  align-items: flex-start;
  gap: 16px;
}
.dev-page .phone > iframe {
  width: 390px;
  height: 844px;
  border: 6px solid #221e1a;
  border-radius: 28px;
  background: #faf7f2;
}
.dev-page .phone-controls {
  display: grid;
  gap: 8px;
  width: 184px;
}
.dev-page .panels {
  display: grid;
  flex: 1 1 340px;
  gap: 16px;
  max-width: 760px;
}
.dev-page header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.dev-page .panel {
  display: grid;
  gap: 8px;
  max-height: 560px;
  overflow: auto;
  padding: 16px;
  border-radius: 16px;
  background: #faf7f2;
}
.dev-page article {
  display: grid;
  justify-items: start;
  gap: 6px;
  padding: 12px;
  border: 1px solid #e8e1d7;
  border-radius: 12px;
  background: #fff;
}
.dev-page article iframe {
  width: 100%;
  height: 420px;
  border: 0;
}
.dev-page .meta {
  color: #5f574f;
  font-size: 13px;
  overflow-wrap: anywhere;
}
.dev-page .body {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.dev-page .reply {
  display: flex;
  gap: 8px;
  width: 100%;
}
.dev-page .reply input {
  flex: 1;
  min-width: 0;
  padding: 8px 14px;
  border: 1px solid #cfc6b8;
  border-radius: 999px;
  font: inherit;
}
/* Two phones share one column of controls, which leaves room for the panels on a laptop. */
@media (min-width: 1400px) {
  .dev-page main:has(.phone + .phone) {
    display: grid;
    grid-template:
      'first-phone first-controls second-phone panels' auto
      'first-phone second-controls second-phone panels' 1fr / auto auto auto 1fr;

    .phone {
      display: contents;
    }
    .phone > iframe {
      grid-area: first-phone;
    }
    .phone + .phone > iframe {
      grid-area: second-phone;
    }
    .panels {
      grid-area: panels;
    }
  }
}
