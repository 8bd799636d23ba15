// Drives the patched TcpSocketClient on the desktop JDK and prints its events, one a line.
// Usage: Probe CA_FILE HOST PORT TIMEOUT_MS tls|plain|addresses [destroy-first|stall-first]
package com.asterinet.react.tcpsocket;

import com.facebook.react.bridge.ReadableMap;
import java.io.FileInputStream;
import java.net.InetAddress;
import java.net.InetSocketAddress;
import java.net.ServerSocket;
import java.net.Socket;
import java.net.SocketTimeoutException;
import java.security.KeyStore;
import java.security.cert.CertificateFactory;
import java.util.ArrayList;
import java.util.List;
import java.util.Map;
import javax.net.ssl.SSLContext;
import javax.net.ssl.SSLSocketFactory;
import javax.net.ssl.TrustManagerFactory;

public class Probe {
  static TcpSocketClient client;
  static final List<AutoCloseable> keptOpen = new ArrayList<>();

  public static void main(String[] args) throws Exception {
    if (args[4].equals("addresses")) {
      for (InetAddress address : TcpSocketClient.addressesOf(args[1])) System.out.println(address.getHostAddress());
      return;
    }
    trustOnly(args[0]);
    TcpEventListener listener = new TcpEventListener();
    client = new TcpSocketClient(listener, 1, null);
    ReadableMap options = Map.of("connectTimeout", Integer.valueOf(args[3]), "localAddress", "127.0.0.1")::get;
    ReadableMap tlsOptions = args[4].equals("tls") ? key -> null : null;
    if (List.of(args).contains("destroy-first")) client.destroy();
    if (List.of(args).contains("stall-first")) stall(InetAddress.getByName(args[1]), Integer.valueOf(args[2]));
    try {
      client.connect(null, args[1], Integer.valueOf(args[2]), options, null, tlsOptions);
      client.startListening();
    } catch (Exception error) {
      listener.onError(1, error);
    }
  }

  /** A listener whose queue is full drops further attempts in silence, as a broken route does. */
  static void stall(InetAddress address, int port) throws Exception {
    keptOpen.add(new ServerSocket(port, 1, address));
    try {
      while (true) {
        Socket filler = new Socket();
        keptOpen.add(filler);
        filler.connect(new InetSocketAddress(address, port), 200);
      }
    } catch (SocketTimeoutException full) {
      System.out.println("stalled");
    }
  }

  static void trustOnly(String caFile) throws Exception {
    KeyStore roots = KeyStore.getInstance(KeyStore.getDefaultType());
    roots.load(null);
    roots.setCertificateEntry(
        "ca", CertificateFactory.getInstance("X.509").generateCertificate(new FileInputStream(caFile)));
    TrustManagerFactory trust = TrustManagerFactory.getInstance("PKIX");
    trust.init(roots);
    SSLContext context = SSLContext.getInstance("TLS");
    context.init(null, trust.getTrustManagers(), null);
    SSLContext.setDefault(context);
  }
}

/** Plays the JavaScript side: answers the greeting, and destroys the socket when it ends. */
class TcpEventListener {
  void onData(int id, byte[] data) {
    System.out.println("data " + new String(data));
    Probe.client.write(0, "password".getBytes());
  }

  void onWritten(int id, int messageId, Exception error) {}

  void onEnd(int id) {
    finish("end");
  }

  void onError(int id, Exception error) {
    finish(error.toString());
  }

  void onClose(int id, Exception error) {
    System.out.println("close");
  }

  private void finish(String event) {
    System.out.println(event);
    Probe.client.destroy();
    System.exit(0);
  }
}

/** Custom trust and client certificates, which the app never asks for. */
class SSLCertificateHelper {
  static SSLSocketFactory createBlindSocketFactory() {
    throw new AssertionError();
  }

  static SSLSocketFactory createCustomTrustedSocketFactory(Object... options) {
    throw new AssertionError();
  }

  static ReadableMap getCertificateInfo(Object... options) {
    throw new AssertionError();
  }
}
