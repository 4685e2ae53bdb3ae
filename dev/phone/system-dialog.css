.system-dialog {
  box-sizing: border-box;
  display: grid;
  gap: 8px;
  width: min(100vw - 16px, 420px);
  max-width: none;
  margin: auto auto 8px;
  padding: 20px 16px 16px;
  border: 0;
  border-radius: 24px;
  background: #f2f2f7;
  color: #1c1c1e;
  font:
    15px/1.4 system-ui,
    sans-serif;
  text-align: center;
}
.system-dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}
.system-dialog h2 {
  margin: 0;
  font-size: 17px;
}
.system-dialog p {
  margin: 0 0 4px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.system-dialog img {
  justify-self: center;
  max-width: 100%;
  max-height: 280px;
  border-radius: 12px;
}
.system-dialog button {
  min-height: 48px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  color: #0a58ca;
  font:
    600 16px system-ui,
    sans-serif;
  cursor: pointer;
}
