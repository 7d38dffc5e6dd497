// Answers in place of Google's script, with the documented calls that the app makes. It shows how
// the app treats tiles, refusal and failure, not that Google accepts those calls.
(() => {
  const maps = window.google.maps;
  const latLng = (place) => ({ toJSON: () => place });
  const project = ({ lat, lng }) => ({
    x: lng / 360,
    y: -Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI),
  });

  maps.Map = class {
    events = new EventTarget();
    overlays = [];
    pane = document.createElement('div');

    constructor(element, options) {
      this.element = element;
      this.pane.style.cssText = 'position: absolute; left: 50%; top: 50%';
      element.append(this.pane);
      element.dataset.testid = 'google-map';
      this.setOptions(options);
      window.standInMap = this;
    }
    addListener(name, listener) {
      const relay = ({ detail }) => listener(detail);
      this.events.addEventListener(name, relay);
      return { remove: () => this.events.removeEventListener(name, relay) };
    }
    setOptions(options) {
      this.options = { ...this.options, ...options };
      this.element.dataset.type = this.options.mapTypeId;
    }
    moveCamera(camera) {
      this.setOptions(camera);
      this.overlays.forEach((overlay) => overlay.draw());
      setTimeout(() => this.fire('idle'));
    }
    getCenter = () => latLng(this.options.center);
    getZoom = () => this.options.zoom;
    fire = (name, detail) => this.events.dispatchEvent(new CustomEvent(name, { detail }));
    click = (place) => this.fire('click', { latLng: latLng(place) });
  };

  maps.OverlayView = class {
    static preventMapHitsAndGesturesFrom() {}
    setMap(map) {
      if (!map) return this.onRemove();
      this.map = map;
      map.overlays.push(this);
      this.onAdd();
      this.draw();
    }
    getPanes = () => ({ overlayMouseTarget: this.map.pane });
    getProjection() {
      const width = 256 * 2 ** this.map.options.zoom;
      const centre = project(this.map.options.center);
      return {
        getWorldWidth: () => width,
        fromLatLngToDivPixel: (place) => ({
          x: (project(place).x - centre.x) * width,
          y: (project(place).y - centre.y) * width,
        }),
      };
    }
  };

  maps.Settings = { getInstance: () => ({}) };
  maps.event = {
    addListener: (map, name, listener) => map.addListener(name, listener),
    clearInstanceListeners() {},
  };
  maps.importLibrary = async () => maps;
  const callback = new URL(document.currentScript.src).searchParams.get('callback');
  callback.split('.').reduce((owner, name) => owner[name], window)();
})();
