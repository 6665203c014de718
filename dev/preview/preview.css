/* Phones draw overlay scroll bars, and the app draws its own focus outline on text fields. */
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

.stage,
.login,
.login-bar,
.notification {
  font:
    14px/1.4 system-ui,
    sans-serif;
  color: #dde8f5;
  text-align: left;
}
.stage {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #16263d;
}
.device {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #03080f;
  border-radius: 36px;
  box-shadow: 0 24px 64px #0008;
}
.tools {
  display: grid;
  gap: 10px;
  width: 240px;
}
.tools h1,
.tools p {
  margin: 0;
}
.tools h1 {
  font-size: 22px;
}
.tools h2 {
  margin: 16px 0 0;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.login,
.notification {
  display: grid;
  padding: 10px 14px;
  border: 0;
  border-radius: 12px;
  background: #24405f;
  cursor: pointer;
}
.login:hover {
  background: #2f527a;
}
.login-bar {
  display: flex;
  justify-content: center;
  gap: 8px;
  padding: 6px;
  background: #16263d;
}
.login-bar span {
  display: none;
}
.notification {
  position: fixed;
  inset: 10px 10px auto;
  z-index: 10000;
  width: calc(100% - 20px);
  border-radius: 18px;
  box-shadow: 0 8px 24px #0006;
}
#root {
  flex-direction: column;
}
