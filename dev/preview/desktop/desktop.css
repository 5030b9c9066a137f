.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #d9d9de;
  color: #1c1c1e;
  font: 14px/20px Inter-Regular;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 40px);
  border: 8px solid #1c1c1e;
  border-radius: 52px;
}

.control-panel {
  display: grid;
  gap: 12px;
  width: 280px;
  max-height: 100dvh;
  overflow: auto;

  section {
    display: grid;
    gap: 8px;
    padding: 16px;
    border-radius: 12px;
    background: #fff;
  }

  h2 {
    margin: 0;
    font: 15px Inter-SemiBold;
  }

  p {
    margin: 0;
    color: #5b5b61;
    overflow-wrap: anywhere;
  }

  output {
    font: 28px Inter-Bold;
    letter-spacing: 4px;
    user-select: all;
  }

  label {
    display: flex;
    align-items: center;
    gap: 8px;
    accent-color: #0b7a3b;
  }

  select {
    padding: 6px;
    font: inherit;
  }
}
