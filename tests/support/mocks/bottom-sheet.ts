const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

/** The library's mock ignores `close`. The real sheet calls `onClose` when its animation ends. */
class BottomSheet extends libraryMock.default {
  close() {
    this.props.onClose?.();
  }
}

module.exports = { __esModule: true, ...libraryMock, default: BottomSheet };
