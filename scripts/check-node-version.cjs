const REQUIRED_MAJOR_VERSION = 24;

if (parseInt(process.versions.node, 10) < REQUIRED_MAJOR_VERSION) {
  console.error(`Regulars needs Node ${REQUIRED_MAJOR_VERSION} or later, but this is Node ${process.versions.node}.`);
  process.exit(1);
}
