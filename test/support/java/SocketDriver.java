package com.asterinet.react.tcpsocket;

import java.io.BufferedReader;
import java.io.InputStreamReader;
import java.net.InetAddress;
import java.net.ServerSocket;
import java.net.Socket;
import java.util.Base64;
import java.util.Map;
import java.util.concurrent.ConcurrentHashMap;
import java.util.concurrent.Executors;

/** Lends OnDemandSocket to a test: "id call handle argument" in, "id ok|failed result" out. */
public final class SocketDriver {
    private static final InetAddress LOOPBACK = InetAddress.getLoopbackAddress();
    private static final Map<String, OnDemandSocket> sockets = new ConcurrentHashMap<>();
    private static final Map<String, ServerSocket> listeners = new ConcurrentHashMap<>();

    public static void main(String[] args) {
        var threads = Executors.newCachedThreadPool();
        new BufferedReader(new InputStreamReader(System.in)).lines().forEach(line -> threads.execute(() -> {
            var words = line.split(" ", -1);
            try {
                System.out.println(words[0] + " ok " + perform(words[1], words[2], words[3]));
            } catch (Exception e) {
                System.out.println(words[0] + " failed " + e.getClass().getName());
            }
        }));
        System.exit(0);
    }

    private static void hold(String handle, Socket raw) throws Exception {
        raw.setTcpNoDelay(true);
        sockets.put(handle, new OnDemandSocket(raw));
    }

    private static String perform(String call, String handle, String argument) throws Exception {
        var socket = sockets.get(handle);
        switch (call) {
            case "connect" -> hold(handle, new Socket(LOOPBACK, Integer.parseInt(argument)));
            case "accept" -> hold(handle, listeners.get(argument).accept());
            case "write" -> socket.write(Base64.getDecoder().decode(argument));
            case "destroy" -> socket.close();
            case "unlisten" -> listeners.get(handle).close();
            case "end" -> {
                socket.finish();
                socket.close();
            }
            case "listen" -> {
                listeners.put(handle, new ServerSocket(0, 50, LOOPBACK));
                return String.valueOf(listeners.get(handle).getLocalPort());
            }
            case "read" -> {
                var chunk = socket.read();
                return chunk == null ? "" : Base64.getEncoder().encodeToString(chunk);
            }
            case "upgrade" -> {
                var handshake = socket.upgrade(argument);
                return Base64.getEncoder().encodeToString(handshake.der) + " " + handshake.systemTrusted;
            }
            default -> throw new IllegalArgumentException(call);
        }
        return "";
    }
}
