const PHONE_SIZE = { width: 393, height: 852 };
const MIN_WIDE_WINDOW_WIDTH = 500;

export function isWideWindow() {
  return window.innerWidth >= MIN_WIDE_WINDOW_WIDTH;
}

/** Loads the same address in a phone-sized frame, so that window dimensions match a phone's. */
export function PhoneFrame() {
  return (
    <div style={styles.page}>
      <iframe
        title="Tintfinch"
        src={window.location.href}
        allow="clipboard-write"
        style={styles.phone}
      />
    </div>
  );
}

const styles = {
  page: { flex: 1, display: 'grid', placeItems: 'center', background: '#D9D9DE' },
  phone: {
    ...PHONE_SIZE,
    maxHeight: '96vh',
    border: 0,
    borderRadius: 44,
    boxShadow: '0 20px 60px #0005'
  }
};
