@import '../tokens.css';

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: linear-gradient(135deg, #f9eef0, #ece6ef) fixed;
  color: var(--text);
  font: 14px/1.4 var(--regular-font);
}

button,
input,
select {
  color: inherit;
  font: inherit;
  outline-color: var(--rose);
}

button {
  border: 0;
  background: none;
  cursor: pointer;
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.page {
  height: 100dvh;
  overflow: clip;
}

.framed {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 24px;

  main {
    display: flex;
    gap: calc(32px * var(--scale));
  }

  .panel {
    width: 412px;
    height: 100%;
  }

  .phone {
    width: calc(414px * var(--scale));
    height: calc(868px * var(--scale));
  }

  .phone-screen {
    position: relative;
    box-sizing: content-box;
    width: 390px;
    height: 844px;
    overflow: clip;
    border: 12px solid #17151a;
    border-radius: 56px;
    background: white;
    box-shadow:
      0 0 0 2px #57525d,
      0 24px 56px rgb(70 20 60 / 28%);
    transform: scale(var(--scale));
    transform-origin: top left;
  }

  /* The camera cutout and the home indicator. */
  .phone-screen::before,
  .phone-screen::after {
    content: '';
    position: absolute;
    left: 50%;
    border-radius: 16px;
    translate: -50%;
    pointer-events: none;
  }

  .phone-screen::before {
    top: 9px;
    width: 104px;
    height: 28px;
    background: #17151a;
  }

  .phone-screen::after {
    bottom: 7px;
    width: 128px;
    height: 5px;
    background: rgb(23 21 26 / 45%);
  }
}

.full-screen {
  main,
  .phone,
  .phone-screen {
    height: 100%;
  }

  .panel {
    position: fixed;
    inset: 0;
    background: #f7f7f7;
  }

  /* Narrower than the app's page margin, so it covers no control. */
  .panel-toggle {
    position: fixed;
    top: 45%;
    right: 0;
    padding: 12px 0;
    border-radius: 8px 0 0 8px;
    background: rgb(23 21 26 / 65%);
    color: white;
    font-size: 10px;
    line-height: 15px;
    writing-mode: vertical-rl;
  }
}
