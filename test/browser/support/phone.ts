/** Drives the app by the roles and names of its controls. A string must match a name exactly. */
export class Phone {
  constructor(page, root) {
    this.page = page;
    this.root = root;
  }

  getByRole(role, name) {
    return this.root.getByRole(role, { name, exact: true });
  }

  /** Covered screens stay mounted, so only visible text is matched. */
  getByText(text) {
    return this.root.getByText(text).filter({ visible: true });
  }

  /** While a sheet is open, only its controls can be tapped. */
  async tap(name, role = 'button') {
    const dialogControl = this.root.getByRole('dialog').last().getByRole(role, { name, exact: true });
    await this.getByRole(role, name).first().waitFor();
    await ((await dialogControl.count()) > 0 ? dialogControl : this.getByRole(role, name)).click();
  }

  async fill(label, text) {
    await this.getByRole('textbox', label).fill(text);
  }

  /** Opens the first screen of a tab. */
  async openTab(name) {
    const tab = this.getByRole('tablist', 'Main').getByRole('tab', { name });
    await tab.click();
    await tab.click();
  }

  /** Taps a button that opens the file chooser. `files` is as for Playwright's `setFiles`. */
  async chooseFiles(buttonName, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(buttonName);
    await (await chooser).setFiles(files);
  }

  async waitForHome() {
    await this.getByRole('button', /^Total clients/).waitFor({ timeout: 60_000 });
  }

  async restart() {
    await this.page.reload();
    await this.waitForHome();
  }

  /** Sets the phone's clock and restarts the app. The server's clock is `backend.clock`. */
  async restartAt(time) {
    await this.page.clock.setSystemTime(time);
    await this.restart();
  }

  async sendCommand(command) {
    await this.page.evaluate((message) => (window.frames[0] ?? window).postMessage(message, '*'), command);
  }

  async setNetwork(network) {
    await this.sendCommand({ type: 'setNetwork', network });
  }

  async runSetupTask(task) {
    const navigation = this.page.waitForEvent('framenavigated');
    await this.sendCommand(task);
    await navigation;
    await this.waitForHome();
  }

  async reinstall() {
    await this.runSetupTask({ type: 'reinstall' });
  }

  async loadSampleBook(size = 'studio') {
    await this.runSetupTask({ type: 'loadSampleBook', size });
  }
}
