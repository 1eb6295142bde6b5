.scroller {
  position: relative;
  flex: 1;
  min-width: 0;
  overflow-y: auto;
  container: page / inline-size;
}
.page {
  display: flex;
  flex-direction: column;
  gap: 10px;
  min-height: 100%;
  padding: 20px 20px 14px 8px;
}
.full {
  height: 100%;
  min-height: 420px;
}
.column {
  gap: 14px;
  max-width: 880px;
  margin-inline: auto;
  padding-bottom: 40px;
}
.header {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px 12px;
  min-height: 44px;
  & h1 {
    flex: 1;
    margin-left: 4px;
    font-size: 2rem;
    line-height: 1.25;
    white-space: nowrap;
  }
}
@media (width < 900px) {
  .page {
    padding: 12px;
  }
  .header {
    column-gap: 6px;
    & h1 {
      margin: 0;
      font-size: clamp(1.25rem, 5.6vw, 1.5rem);
    }
  }
}
