// Apple and Google send their sign-in window here. The app's own tab is listening.
new BroadcastChannel('signed-in').postMessage(window.location.hash.slice(1));
window.history.replaceState(null, '', window.location.pathname);
window.close();
