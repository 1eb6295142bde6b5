.search {
  width: clamp(240px, 36%, 480px);
}
@container page (width < 580px) {
  .search {
    order: 1;
    width: 100%;
  }
}
