import app.nearbrush.pinnedhttps.HttpsRequest
import app.nearbrush.pinnedhttps.PinnedHttpsClient
import app.nearbrush.pinnedhttps.TransportException
import java.net.CookieHandler
import java.net.CookieManager
import java.net.InetSocketAddress
import java.net.ProxySelector
import java.net.URI
import java.net.URLDecoder
import java.net.URLEncoder
import java.util.concurrent.Executors

/** Reads one form-encoded call from each line of stdin, and prints its result in the same form. */
fun main() {
  installGlobalHandlers()
  val executor = Executors.newCachedThreadPool()
  val client = PinnedHttpsClient(executor)
  for (call in generateSequence(::readlnOrNull).map(::decodeForm)) {
    executor.execute { println(encodeForm(runCall(client, call) + ("id" to call["id"]))) }
  }
}

/** On a phone, the video player and the system install these handlers. */
private fun installGlobalHandlers() {
  CookieHandler.setDefault(CookieManager())
  val proxy = URI(System.getenv("HTTPS_PROXY") ?: return)
  ProxySelector.setDefault(
    ProxySelector.of(InetSocketAddress.createUnresolved(proxy.host, proxy.port))
  )
}

private fun runCall(client: PinnedHttpsClient, call: Map<String, String>): Map<String, Any?> {
  val url = call.getValue("url")
  val timeoutMs = call.getValue("timeoutMs").toInt()
  try {
    if (call["function"] == "fetchCertificateSha256") {
      return mapOf("certificateSha256" to client.fetchCertificateSha256(url, timeoutMs))
    }
    val request =
      HttpsRequest(
        url = url,
        method = call.getValue("method"),
        headers = decodeForm(call.getValue("headers")),
        certificateSha256 = call.getValue("certificateSha256"),
        timeoutMs = timeoutMs,
        bodyText = call["bodyText"],
        bodyFilePath = call["bodyFilePath"],
        responseFilePath = call["responseFilePath"],
      )
    val response = client.sendRequest(request)
    return mapOf("statusCode" to response.statusCode, "bodyText" to response.bodyText)
  } catch (error: TransportException) {
    return mapOf("code" to error.code, "message" to error.stackTraceToString())
  }
}

private fun decodeForm(text: String) =
  text.split('&').filter(String::isNotEmpty).associate { field ->
    val (name, value) = field.split('=').map { URLDecoder.decode(it, "UTF-8") }
    name to value
  }

private fun encodeForm(fields: Map<String, Any?>) =
  fields.entries.joinToString("&") { "${it.key}=${URLEncoder.encode("${it.value}", "UTF-8")}" }
